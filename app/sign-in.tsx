export { SignInScreen as default } from "../src/components/sign-in/SignInScreen";
