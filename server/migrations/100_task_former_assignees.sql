-- The users from whom a task was reassigned. Only their devices receive its tombstone.
CREATE TABLE task_former_assignees (
  task_id TEXT NOT NULL REFERENCES tasks,
  user_id TEXT NOT NULL REFERENCES users,
  PRIMARY KEY (task_id, user_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER tasks_keep_former_assignee AFTER UPDATE OF assignee_id ON tasks
WHEN old.assignee_id IS NOT NULL AND old.assignee_id IS NOT new.assignee_id
BEGIN
  INSERT INTO task_former_assignees (task_id, user_id) VALUES (old.id, old.assignee_id) ON CONFLICT DO NOTHING;
END;
