export const PLAN_SCHEMA: string[] = [];
