import { config } from "zod";

// The page's content security policy forbids the code that zod would compile.
config({ jitless: true });
