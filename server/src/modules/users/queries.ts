import type {BusinessContext} from '../../context.ts';
import type {Database, StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {ListPosition} from '../../http/recordRoutes.ts';
import {parseRowidCursor, type PageQuery} from '../../http/schemas.ts';
import type {User} from './schemas.ts';

// An Admin acts at every location of the business.
const SELECT_USERS = `
  SELECT id, business_id AS businessId, email, name, role, is_active AS isActive,
    CASE role
      WHEN 'admin' THEN (SELECT json_group_array(id) FROM locations WHERE business_id = users.business_id)
      ELSE (SELECT json_group_array(location_id) FROM user_locations WHERE user_id = users.id)
    END AS locationIds
  FROM users`;

type UserRow = StoredRow<User, 'isActive', 'locationIds'>;

function parseUserRow(row: UserRow): User {
  return {...row, isActive: row.isActive === 1, locationIds: JSON.parse(row.locationIds)};
}

/** Not scoped to a business: for authentication only. */
export function findUserById(database: Database, id: string): User | undefined {
  const row = database.findRow<UserRow>(`${SELECT_USERS} WHERE id = ?`, [id]);
  return row && parseUserRow(row);
}

export function findUser(context: BusinessContext, id: string): User | undefined {
  const user = findUserById(context.database, id);
  return user?.businessId === context.businessId ? user : undefined;
}

export function listUsers(context: BusinessContext): User[] {
  return context.database
    .listRows<UserRow>(`${SELECT_USERS} WHERE business_id = ?`, [context.businessId])
    .map(parseUserRow);
}

export function listUserPositions(context: BusinessContext, query: PageQuery): ListPosition[] {
  return context.database.listRows(
    'SELECT id, rowid AS cursor FROM users WHERE business_id = ? AND rowid < ? ORDER BY rowid DESC LIMIT ?',
    [context.businessId, parseRowidCursor(query.cursor), query.limit],
  );
}

export function findCredentials(database: Database, email: string): {userId: string; passwordHash: string} | undefined {
  return database.findRow('SELECT id AS userId, password_hash AS passwordHash FROM users WHERE email = ?', [email]);
}

function replaceUserLocations(context: BusinessContext, user: Pick<User, 'id' | 'locationIds'>): void {
  context.database.run('DELETE FROM user_locations WHERE user_id = ?', [user.id]);
  for (const locationId of new Set(user.locationIds)) {
    context.database.run('INSERT INTO user_locations (user_id, location_id) VALUES (?, ?)', [user.id, locationId]);
  }
}

export type NewUser = Pick<User, 'id' | 'email' | 'name' | 'role' | 'locationIds'> & {passwordHash: string};

export function insertUser(context: BusinessContext, user: NewUser): void {
  context.database.run(
    `INSERT INTO users (id, business_id, email, name, role, password_hash, created_at)
     VALUES (@id, @businessId, @email, @name, @role, @passwordHash, @now)`,
    {...user, businessId: context.businessId, now: context.now},
  );
  replaceUserLocations(context, user);
  recordChange(context, 'users', user.id);
}

export function saveUser(context: BusinessContext, user: User): void {
  context.database.run(
    'UPDATE users SET name = @name, role = @role, is_active = @isActive WHERE id = @id AND business_id = @businessId',
    {...user, isActive: Number(user.isActive)},
  );
  replaceUserLocations(context, user);
  recordChange(context, 'users', user.id);
}

export function updatePasswordHash(context: BusinessContext, userId: string, passwordHash: string): void {
  context.database.run('UPDATE users SET password_hash = ? WHERE id = ? AND business_id = ?', [
    passwordHash,
    userId,
    context.businessId,
  ]);
  recordChange(context, 'users', userId);
}

export function deleteUserSessions(context: BusinessContext, userId: string, keptSessionId = ''): void {
  context.database.run('DELETE FROM sessions WHERE user_id = ? AND id != ?', [userId, keptSessionId]);
}
