import { getProjectSapwoodModel, suggestSapwoodModel } from '@/domain/felling/select-sapwood-model';

test.each([
  ['Oxford', 51.75, -1.26, 'miles-1997-south'],
  ['York', 53.96, -1.08, 'miles-1997-north'],
  ['Ludlow', 52.37, -2.72, 'miles-1997-wales'],
  ['Vienna', 48.21, 16.37, 'hollstein-1980'],
  ['Gdańsk', 54.35, 18.65, 'wazny-1990'],
  ['Vilnius', 54.69, 25.28, 'sohar-2012-baltic-color'],
  ['Ghent', 51.05, 3.72, 'weitz-2025'],
])('suggests the model of the area around %s', (_, lat, lon, modelId) => {
  expect(suggestSapwoodModel({ lat, lon })?.id).toBe(modelId);
});

test('suggests no model far from every area', () => {
  expect(suggestSapwoodModel({ lat: 40.4, lon: -3.7 })).toBeNull();
});

describe('getProjectSapwoodModel', () => {
  const project = { region: 'EU', lat: 51.75, lon: -1.26, sapwoodModelId: null } as const;

  test('uses the suggestion until a model is chosen', () => {
    expect(getProjectSapwoodModel(project)?.id).toBe('miles-1997-south');
  });

  test('prefers the chosen model', () => {
    expect(getProjectSapwoodModel({ ...project, sapwoodModelId: 'wazny-1990' })?.id).toBe(
      'wazny-1990',
    );
  });

  test('has no model without coordinates or a choice', () => {
    expect(getProjectSapwoodModel({ ...project, lat: null, lon: null })).toBeNull();
  });

  test('applies no model outside Europe', () => {
    expect(
      getProjectSapwoodModel({ ...project, region: 'NA', sapwoodModelId: 'wazny-1990' }),
    ).toBeNull();
  });
});
