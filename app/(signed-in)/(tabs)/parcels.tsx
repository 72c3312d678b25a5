export { ParcelsScreen as default } from "../../../src/components/parcels/ParcelsScreen";
