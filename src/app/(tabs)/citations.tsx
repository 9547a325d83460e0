export { CitationsScreen as default } from "../../citations/CitationsScreen";
export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";
