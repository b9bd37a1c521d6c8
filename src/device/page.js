// What a browser's page needs and a phone's screen has no use for.
export const dressPage = () => {};
export const enterPage = () => {};
export const followOtherTabs = () => {};
export const keepForOffline = () => {};
