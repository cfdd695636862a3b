import { registerAccountRoutes } from './accountRoutes.js';
import { registerOwnerRoutes } from './ownerRoutes.js';

export function registerStaffRoutes(server, context) {
  registerAccountRoutes(server, context);
  registerOwnerRoutes(server, context);
}
