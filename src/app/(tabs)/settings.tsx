export { SettingsScreen as default } from "../../settings/SettingsScreen";
export { RouteFailure as ErrorBoundary } from "../../shell/RouteFailure";
