export { BackupsScreen as default } from "../backup/BackupsScreen";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
