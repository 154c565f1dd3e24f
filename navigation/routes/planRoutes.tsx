export type PlanParamList = {
  Schedule: undefined;
};

export const planRoutes = null;
