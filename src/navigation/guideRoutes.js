export const STAFF_GUIDE_SCREENS = [];
export const MANAGER_GUIDE_SCREENS = [];
