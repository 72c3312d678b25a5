export { DamageScreen as default } from "../../../src/components/damage/DamageScreen";
