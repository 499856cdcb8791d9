export const imports = {
  imports: {
    columns: {
      kind: "Kind",
      gave: "Gave",
      got: "Got",
      settles: "Settles",
      role: "Role",
      termsDays: "Days to pay",
      creditLimit: "Credit limit",
    },
  },
};

export const importErrors = {};
