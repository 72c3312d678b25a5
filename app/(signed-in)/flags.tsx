export { FlagsScreen as default } from "../../src/components/headsets/FlagsScreen";
