export { SubscriptionScreen as default } from "../billing/SubscriptionScreen";
export { RouteFailure as ErrorBoundary } from "../shell/RouteFailure";
