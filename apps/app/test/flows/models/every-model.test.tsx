import { useNavigation } from '@react-navigation/native';
import models from '@rokuscope/shared/data/models.json';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ModelScreen } from '@/screens/models/ModelScreen';
import { renderScreen } from '../../render-screen';

/** A missing value, placeholder or message. */
const FAULT_PATTERN = /undefined|NaN|Infinity|null|{{|\b(catalog|glossary|models)\.\w/;

it('renders the page of every catalogue model', async () => {
  const onMount = jest.fn();
  await renderScreen(
    function ObservedModelScreen(props) {
      const navigation = useNavigation();
      useEffect(() => onMount(navigation), [navigation]);
      return <ModelScreen {...props} />;
    },
    { params: { modelId: models[0].id } },
  );
  const [navigation] = onMount.mock.lastCall;

  for (const { id, name } of models) {
    act(() => navigation.setParams({ modelId: id }));
    const texts = screen.root.findAllByType('Text').flatMap(({ children }) => children);
    expect(texts).toContain(name);
    expect({ id, faults: texts.filter((text) => FAULT_PATTERN.test(text)) }).toEqual({ id, faults: [] });
  }
});
