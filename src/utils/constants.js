export const SKILLS = ["helper", "karigar", "foreman", "supervisor"];

export const DURATION_TYPES = ["daily", "weekly", "project"];

export const LEVELS = ["worker", "supervisor", "manager", "ceo"];
