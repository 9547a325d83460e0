export { AboutScreen as default } from "../settings/AboutScreen";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
