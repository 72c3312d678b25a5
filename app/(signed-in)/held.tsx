export { HeldScreen as default } from "../../src/components/headsets/HeldScreen";
