import { createContext, use } from "react";
import type { Services } from "../store/services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("This screen is outside <App>.");

  return services;
}
