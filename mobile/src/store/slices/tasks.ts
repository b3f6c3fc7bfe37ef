import {
  doAgain,
  editTask,
  newTask,
  removeTask,
  renameTask,
  setRepeat,
  type Task,
  type TaskDraft,
  type TaskProgress,
} from '@sunpatch/core'
import { moment } from '../../adapters/clock'
import type { GetBase } from './base'

export interface TasksSlice {
  addTask(roomId: string, draft: TaskDraft): Task
  renameTask(progress: TaskProgress, title: string): void
  setArchived(tasks: readonly Task[], archived: boolean): void
  setRepeat(progress: TaskProgress, days: number | undefined): void
  doAgain(progress: TaskProgress): void
  removeTask(task: Task): string
}

export function tasksSlice(get: GetBase): TasksSlice {
  return {
    addTask(roomId, draft) {
      const { task, changes } = newTask(roomId, draft, moment())
      get().write(changes)
      return task
    },
    renameTask: (progress, title) => get().write(renameTask(progress, title)),
    setArchived(tasks, archived) {
      const { home, write } = get()
      // Undo calls this seconds later, when a task may have changed.
      write(tasks.flatMap((task) => editTask(home.get('task', task.id) ?? task, { archived })))
    },
    setRepeat: (progress, days) => get().write(setRepeat(progress, days)),
    doAgain: (progress) => get().write(doAgain(progress)),
    removeTask(task) {
      const { id, changes } = removeTask(get().home, task, moment())
      get().write(changes)
      return id
    },
  }
}
