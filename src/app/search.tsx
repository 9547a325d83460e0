export { SearchScreen as default } from "../paper/SearchScreen";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
