export { AccountScreen as default } from "../account/AccountScreen";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
