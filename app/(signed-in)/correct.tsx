export { CorrectionScreen as default } from "../../src/components/corrections/CorrectionScreen";
