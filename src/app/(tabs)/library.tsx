export { LibraryScreen as default } from "../../library/LibraryScreen";
export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";
