import type { ReactNode } from "react";
import { Image } from "react-native";
import logo from "../../assets/logo.png";

export const Logo = ({ size }: { size: number }): ReactNode => (
  <Image aria-hidden source={logo} style={{ width: size, height: size }} />
);
