export { FindScreen as default } from "../../src/components/headsets/FindScreen";
