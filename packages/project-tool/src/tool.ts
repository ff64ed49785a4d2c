export interface Project {
  id: string;
  name: string;
}

export interface TaskFields {
  title: string;
  /** An instant, a `YYYY-MM-DD` date, or none. */
  due: string | null;
  done: boolean;
  /** An email address in lower case. */
  assignee: string | null;
}

export interface OutsideTask extends TaskFields {
  id: string;
}

/** The tasks of one outside project. */
export interface Board {
  /** The addresses of the people who can be given a task. */
  people: ReadonlySet<string>;
  /** Every task, done or not. It throws rather than give a part. */
  tasks(): Promise<OutsideTask[]>;
  create(fields: Omit<TaskFields, 'done'>): Promise<string>;
  update(id: string, change: Partial<TaskFields>): Promise<void>;
}

export interface ProjectTool {
  /** False where a task is due on a day, with no time. */
  keepsTimes: boolean;
  accountName(): Promise<string>;
  projects(): Promise<Project[]>;
  open(projectId: string): Promise<Board>;
}
