export interface ChildTables {
  schools: {
    id: string;
    name: string;
    timeZone: string;
  };
  children: {
    id: string;
    /** The current card. `cards` also holds the replaced ones. */
    cardNumber: string;
    firstName: string;
    lastName: string;
    birthDate: string;
    schoolId: string;
    className: string;
  };
  cards: {
    cardNumber: string;
    childId: string;
  };
}
