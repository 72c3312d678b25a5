export { ShipmentsScreen as default } from "../../../src/components/shipments/ShipmentsScreen";
