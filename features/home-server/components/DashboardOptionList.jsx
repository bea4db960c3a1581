import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import ChipGroup from '../../../components/ChipGroup';
import ChoiceCard from '../../../components/ChoiceCard';
import Section from '../../../components/Section';
import { colors, spacing } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatting';
import { DEFAULT_DASHBOARD } from '../utils/dashboardOptions';

function describeOption({ path, views }) {
    if (path === DEFAULT_DASHBOARD.path) return 'The one that opens first';
    return views.length > 1 ? `${path} · ${formatCount(views.length, 'view')}` : path;
}

/** `selection` is one of `options` or one of their views. A dashboard opens at its first view. */
export default function DashboardOptionList({ options, selection, onSelect }) {
    return (
        <Section label="Dashboard to show">
            {options.map((option) => {
                const { path, title, views } = option;
                const selectedView = views.find((view) => view.path === selection.path);
                const isSelected = path === selection.path || Boolean(selectedView);
                return (
                    <Fragment key={path}>
                        <ChoiceCard
                            icon={path === DEFAULT_DASHBOARD.path ? 'home' : 'layout'}
                            title={title}
                            subtitle={describeOption(option)}
                            isSelected={isSelected}
                            onPress={() => onSelect(option)}
                        />
                        {isSelected && views.length > 1 && (
                            <View style={styles.views}>
                                <ChipGroup
                                    label={`Views of ${title}`}
                                    options={views.map((view) => ({
                                        label: view.title,
                                        value: view,
                                    }))}
                                    value={selectedView ?? views[0]}
                                    onChange={onSelect}
                                />
                            </View>
                        )}
                    </Fragment>
                );
            })}
        </Section>
    );
}

const styles = StyleSheet.create({
    views: {
        marginLeft: spacing.xl,
        marginVertical: spacing.xs,
        paddingLeft: spacing.md,
        borderLeftWidth: 2,
        borderLeftColor: colors.selectedBorder,
    },
});
