import type { Coordinates, Region } from '../region';

export type Project = {
  id: string;
  name: string;
  siteName: string;
  region: Region;
  lat: number | null;
  lon: number | null;
  notes: string;
  /** Null selects the model that the coordinates suggest. */
  sapwoodModelId: string | null;
  archived: boolean;
  /** ISO 8601 timestamps in UTC. */
  createdAt: string;
  updatedAt: string;
};

export type ProjectFields = Omit<Project, 'id' | 'archived' | 'createdAt' | 'updatedAt'>;

export function getProjectLocation({ lat, lon }: Pick<Project, 'lat' | 'lon'>): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}
