export { RootLayout as default } from "../src/components/shell/RootLayout";
export { CrashScreen as ErrorBoundary } from "../src/components/shell/ErrorScreen";
