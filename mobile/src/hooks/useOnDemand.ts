import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import type { Query } from "./useRead";

/** Code that is fetched when a screen first needs it, with the states that `Loaded` draws. */
export function useOnDemand<T>(load: () => Promise<T>): Query<T> {
  const { data, error, refetch } = useQuery({
    queryKey: ["code", useId()],
    queryFn: load,
    staleTime: "static",
    structuralSharing: false,
  });
  return { data, error, refetch };
}
