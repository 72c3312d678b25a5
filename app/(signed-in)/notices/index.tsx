export { NoticesScreen as default } from "../../../src/components/notices/NoticesScreen";
