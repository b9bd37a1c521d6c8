// A phone moves a lost focus itself; focus.web.js does so for a browser.
export const catchLostFocus = () => {};
