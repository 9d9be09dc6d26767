import type {AuthenticatedUser} from '../context.ts';
import {hasPermission, type Permission} from '../domain/permissions.ts';
import {ApiError} from './apiError.ts';

export function assertPermission(user: AuthenticatedUser, permission: Permission): void {
  if (!hasPermission(user.role, permission)) {
    throw new ApiError(403, 'forbidden', `role=${user.role} lacks permission=${permission}`);
  }
}

export function assertLocationAccess(user: AuthenticatedUser, locationId: string): void {
  if (!user.locationIds.includes(locationId)) {
    throw new ApiError(403, 'location_forbidden', `userId=${user.id} is not assigned to locationId=${locationId}`);
  }
}
