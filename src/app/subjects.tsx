export { SubjectsScreen as default } from "../feed/SubjectsScreen";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
