import type { Child } from '@balam/contract/children';
import { joinDetails } from '@/common/utils/text';

export function getFullName({ firstName, lastName }: Child): string {
  return `${firstName} ${lastName}`.trim();
}

export function describeSchool({ schoolName, className }: Child): string {
  return joinDetails(schoolName, className);
}
