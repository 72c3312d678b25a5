export { FleetScreen as default } from "../../../src/components/fleet/FleetScreen";
