// What a browser's tab needs and a phone's app has no use for.
export const claimFromOtherTabs = async () => {};
export const reloadTab = () => {};
export const guardClosing = () => {};
export const askForLastingStorage = () => {};
