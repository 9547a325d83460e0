export { FeedScreen as default } from "../../feed/FeedScreen";
export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";
