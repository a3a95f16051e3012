import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../domain/limits';
import { deduplicateTags, findDefaultTag, getTagKey } from '../../../domain/tags';
import { findTextError } from '../../forms/fieldSchemas';
import { getTagLabel } from '../../localization/formatValues';
import { Chip } from '../Chip';
import { WrapRow } from '../WrapRow';
import { Field, type FieldProps } from './Field';
import { TextField } from './TextField';

const COLLAPSED_SUGGESTION_COUNT = 5;

type TagFieldProps = FieldProps & {
  suggestions: readonly string[];
  value: string[];
  onChange: (tags: string[]) => void;
  /** Shows every suggestion from the start. */
  isInitiallyExpanded?: boolean;
};

/** Chips for the suggested tags, and a field for the user's own. */
export const TagField = ({
  suggestions,
  value,
  onChange,
  isInitiallyExpanded = false,
  ...field
}: TagFieldProps) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  // Null while the text field is closed.
  const [typedText, setTypedText] = useState<string | null>(null);
  // The text is part of `value` while it is typed, so that saving the form keeps it.
  const [typedTag, setTypedTag] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const chosenTags = value.filter(tag => tag !== typedTag);
  const shownSuggestions = isExpanded
    ? suggestions
    : suggestions.slice(0, COLLAPSED_SUGGESTION_COUNT);
  const isSelected = (tag: string, tags = value): boolean =>
    tags.some(selectedTag => getTagKey(selectedTag) === getTagKey(tag));

  const changeTags = (tags: string[]): void => {
    const isOverLimit = tags.length > LIMITS.tagCount;
    setError(isOverLimit ? t('validation.tooManyTags', { limit: LIMITS.tagCount }) : undefined);
    if (!isOverLimit) {
      onChange(tags);
    }
  };

  const toggleTag = (tag: string): void =>
    changeTags(
      isSelected(tag)
        ? value.filter(other => getTagKey(other) !== getTagKey(tag))
        : [...value, tag],
    );

  const changeTypedText = (text: string): void => {
    setTypedText(text);
    const tag = findDefaultTag(text) ?? text.trim();
    const textError = findTextError(tag, LIMITS.tagLength);
    if (textError) {
      setError(textError);
      return;
    }
    const isNew = tag !== '' && !isSelected(tag, chosenTags);
    setTypedTag(isNew ? tag : null);
    changeTags(isNew ? [...chosenTags, tag] : chosenTags);
  };

  const finishTyping = (): void => {
    if (!error) {
      setTypedText(null);
      setTypedTag(null);
    }
  };

  return (
    <Field {...field} error={error ?? field.error}>
      <WrapRow role="group" aria-label={field.label}>
        {deduplicateTags([...shownSuggestions, ...chosenTags]).map(tag => (
          <Chip
            key={tag}
            label={getTagLabel(tag)}
            isSelected={isSelected(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
        {shownSuggestions.length < suggestions.length && (
          <Chip
            role="button"
            icon="chevron-down"
            label={t('actions.more')}
            accessibilityLabel={t('fields.moreTags', { label: field.label })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {typedText === null && (
          <Chip
            role="button"
            icon="plus"
            label={t('actions.add')}
            accessibilityLabel={t('fields.addTag', { label: field.label })}
            onPress={() => setTypedText('')}
          />
        )}
      </WrapRow>
      {typedText !== null && (
        <TextField
          autoFocus
          isLabelHidden
          label={t('fields.newTag')}
          placeholder={t('fields.newTag')}
          returnKeyType="done"
          value={typedText}
          onChangeText={changeTypedText}
          onSubmitEditing={finishTyping}
        />
      )}
    </Field>
  );
};
