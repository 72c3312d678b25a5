export { SignedInLayout as default } from "../../src/components/shell/SignedInLayout";
