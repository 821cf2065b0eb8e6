import { computeDistanceKm } from '../crossdating/distance';
import { getProjectLocation, type Project } from '../projects/project';
import type { Coordinates } from '../region';
import { SAPWOOD_MODELS, type SapwoodModel } from './sapwood-models';

/** Sapwood counts fall from west to east, so a more distant model would bias the range. */
const MAX_SUGGESTION_DISTANCE_KM = 450;

/** The model of the nearest area; null without a location or far from every area. */
export function suggestSapwoodModel(location: Coordinates | null): SapwoodModel | null {
  if (location === null) return null;
  let nearestModel = null;
  let nearestDistanceKm = MAX_SUGGESTION_DISTANCE_KM;
  for (const model of SAPWOOD_MODELS) {
    for (const point of model.areaPoints) {
      const distanceKm = computeDistanceKm(location, point);
      if (distanceKm < nearestDistanceKm) {
        nearestModel = model;
        nearestDistanceKm = distanceKm;
      }
    }
  }
  return nearestModel;
}

/** The project's chosen model, else the suggested one. Outside Europe no model applies. */
export function getProjectSapwoodModel(
  project: Pick<Project, 'region' | 'lat' | 'lon' | 'sapwoodModelId'>,
): SapwoodModel | null {
  if (project.region !== 'EU') return null;
  return (
    SAPWOOD_MODELS.find((model) => model.id === project.sapwoodModelId) ??
    suggestSapwoodModel(getProjectLocation(project))
  );
}
