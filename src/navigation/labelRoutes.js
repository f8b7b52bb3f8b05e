export const STAFF_LABEL_SCREENS = [];
export const MANAGER_LABEL_SCREENS = [];
