import {
  assignProjectId,
  type Command,
  type CommandResult,
  type DesignKey,
  getDesignProject,
  type Project,
} from '@atrio/engine';
import { createStore, type StoreApi } from 'zustand';

import { createHistory, pushState, redoState, undoState, type History } from './history';

export interface ProjectState {
  project: Project;
  /** True until the first edit replaces a read-only template with the user's copy. */
  isTemplate: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** Applies `command` as one undo step. A rejected or unchanged result has no effect. */
  applyCommand: (command: Command) => CommandResult;
  /** Changes a read-only template without copying it. It has no effect on a user's project. */
  updateTemplate: (update: (template: Project) => Project) => void;
  /** Displays another design. It is no undo step: Undo returns to the design of the edit that it reverts. */
  showDesign: (key: DesignKey) => void;
  undo: () => void;
  redo: () => void;
}

export type ProjectStore = StoreApi<ProjectState>;

interface ProjectStoreOptions {
  project: Project;
  /** The state that the first Undo restores. */
  previousProject?: Project;
  isTemplate: boolean;
  getCopyName: (templateName: string) => string;
  createProjectId: () => string;
  scheduleSave: (project: Project) => void;
}

export function createProjectStore(options: ProjectStoreOptions): ProjectStore {
  const { previousProject } = options;
  let history = previousProject
    ? pushState(createHistory(previousProject), options.project)
    : createHistory(options.project);

  return createStore<ProjectState>((setState, getState) => {
    function commitHistory(nextHistory: History<Project>): void {
      if (nextHistory === history) return;
      const project = { ...nextHistory.present, updatedAt: new Date().toISOString() };
      history = { ...nextHistory, present: project };
      options.scheduleSave(project);
      setState({
        project,
        isTemplate: false,
        canUndo: history.past.length > 0,
        canRedo: history.future.length > 0,
      });
    }

    /** Returns the history of a new copy of the template, so that undoing the first edit stays in the copy. */
    function createCopyHistory(editedTemplate: Project): History<Project> {
      const id = options.createProjectId();
      const createdAt = new Date().toISOString();
      const templateName = history.present.name;
      const copyName = options.getCopyName(templateName);
      const copyTemplate = (template: Project): Project => ({
        ...assignProjectId(template, id),
        name: template.name === templateName ? copyName : template.name,
        createdAt,
      });
      return pushState(createHistory(copyTemplate(history.present)), copyTemplate(editedTemplate));
    }

    return {
      project: options.project,
      isTemplate: options.isTemplate,
      canUndo: history.past.length > 0,
      canRedo: false,
      applyCommand(command) {
        const { project, isTemplate } = getState();
        const result = command(project);
        if (!result.ok || result.project === project) return result;
        commitHistory(isTemplate ? createCopyHistory(result.project) : pushState(history, result.project));
        return { ...result, project: history.present };
      },
      updateTemplate(update) {
        if (!getState().isTemplate) return;
        history = createHistory(update(history.present));
        setState({ project: history.present });
      },
      showDesign(key) {
        const present = getDesignProject(history.present, key);
        if (present !== history.present) commitHistory({ ...history, present });
      },
      undo: () => commitHistory(undoState(history)),
      redo: () => commitHistory(redoState(history)),
    };
  });
}

/** Returns a store whose edits of `project` are not saved. */
export function createDraftStore(project: Project): ProjectStore {
  return createProjectStore({
    project,
    isTemplate: false,
    getCopyName: (name) => name,
    createProjectId: () => project.id,
    scheduleSave: () => undefined,
  });
}
