export { AppShell as default } from "../shell/AppShell";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
