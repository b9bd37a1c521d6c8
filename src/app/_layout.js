import { StrictMode } from "react";
import { AppFrame } from "../components/frame/AppFrame.js";
import { Navigation } from "../screens/Navigation.js";

const Root = () => (
  <StrictMode>
    <AppFrame>
      <Navigation />
    </AppFrame>
  </StrictMode>
);

export default Root;
