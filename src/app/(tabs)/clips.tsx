export { ClipsScreen as default } from "../../clips/ClipsScreen";
export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";
