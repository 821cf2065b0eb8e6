'worklet';

import { type Alignment, findAlignment } from './alignment';
import { type Cluster, shiftCluster } from './cluster';
import { averageSignals, type SignalMean } from './signal-mean';

type Node = { cluster: Cluster; mean: SignalMean };

type Link = Alignment & { moving: Node; reference: Node };

/**
 * Agglomerative clustering: joins the two clusters that align best, and repeats while an alignment
 * reaches its minimum score. A cluster that joins none is returned as the same object. onStep is
 * called with the count of given clusters that have been compared with the others.
 */
export function mergeClusters(
  clusters: readonly Cluster[],
  getMinimumScore: (first: Cluster, second: Cluster) => number,
  onStep: (comparedCount: number) => void,
): Cluster[] {
  let nodes: Node[] = [];
  let links: Link[] = [];

  const addNode = (cluster: Cluster): void => {
    const moving = { cluster, mean: averageSignals(cluster, []) };
    for (const reference of nodes) {
      const alignment = findAlignment(moving.mean, reference.mean, 0);
      if (alignment.score >= getMinimumScore(cluster, reference.cluster)) {
        links.push({ ...alignment, moving, reference });
      }
    }
    nodes.push(moving);
  };

  const mergeBestLink = (): void => {
    const { moving, reference, shiftYears } = links.reduce((best, link) =>
      link.score > best.score ? link : best,
    );
    const isRemaining = (node: Node): boolean => node !== moving && node !== reference;
    nodes = nodes.filter(isRemaining);
    links = links.filter((link) => isRemaining(link.moving) && isRemaining(link.reference));
    addNode([...reference.cluster, ...shiftCluster(moving.cluster, shiftYears)]);
  };

  clusters.forEach((cluster, index) => {
    addNode(cluster);
    onStep(index + 1);
  });
  while (links.length > 0) {
    mergeBestLink();
    onStep(clusters.length);
  }
  return nodes.map((node) => node.cluster);
}
