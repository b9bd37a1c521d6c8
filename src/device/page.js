// What a browser's page needs and a phone's screen has no use for.
export const dressPage = () => {};
export const namePage = () => {};
export const keepForOffline = () => {};
export const renderAtOnce = (change) => change();
