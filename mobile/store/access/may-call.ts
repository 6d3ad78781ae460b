import type { Need, Role, RouteName } from '@clickweir/contract';
import { allows } from '@clickweir/contract/light';
import routes from '@/generated/routes.json';

/** Whether the contract lets this role call the route. */
export const mayCall = (name: RouteName, role: Role): boolean => allows(role, routes[name].needs as Need | null);
