export { HeadsetsScreen as default } from "../../../src/components/headsets/HeadsetsScreen";
