export type SubscriptionRoutes = { Subscription: undefined };
