import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { navigateBack } from '../../components/actions/navigation';
import { Button } from '../../components/Button';
import { ChangeLogButton } from '../../components/changes/ChangeLogButton';
import { openTarget } from '../../components/changes/openTarget';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SplitView } from '../../components/SplitView';
import { formatCount } from '../../domain/common/format';
import { PAGE_COLLECTIONS, type PageKind } from '../../domain/documents/pageEdits';
import type { DocumentPage } from '../../domain/documents/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useProjectState } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { PageDetail } from './PageDetail';
import { PAGE_KINDS } from './pageKinds';
import { PageList } from './PageList';
import { usePageActions } from './usePageActions';

/** Serves the list route and the page route. A phone shows one of the two, and a tablet both. */
function DocumentPagesScreen({ kind }: { kind: PageKind }) {
  const { title, reportTitle, listHref, icon, emptyTitle, emptyMessage } = PAGE_KINDS[kind];
  const { pageId } = useLocalSearchParams<{ pageId?: string }>();
  const pages = useProjectState((state) => state[PAGE_COLLECTIONS[kind]]);
  const isTablet = useIsTablet();
  const selectedIndex = pageId ? pages.findIndex(({ id }) => id === pageId) : 0;
  const selectedPage = pages[selectedIndex];
  const selectPage = (page: DocumentPage) => router.setParams({ pageId: page.id });
  const openPage = (page: DocumentPage) =>
    isTablet ? selectPage(page) : openTarget({ targetType: kind, targetId: page.id });
  const actions = usePageActions(kind, openPage, (deletedPageId) => {
    if (deletedPageId !== pageId) return;
    const adjacentPage = pages[selectedIndex + 1] ?? pages[selectedIndex - 1];
    if (isTablet && adjacentPage) selectPage(adjacentPage);
    else navigateBack(listHref);
  });

  if (pages.length === 0 && !pageId) {
    return (
      <Screen title={title} backHref="/project">
        <EmptyState icon={icon} title={emptyTitle} message={emptyMessage}>
          <Button
            variant="primary"
            icon="document-outline"
            label="From a PDF"
            onPress={actions.addPdfPages}
          />
          <Button icon="camera-outline" label="From a photo" onPress={actions.addPhotoPage} />
          <Button icon="create-outline" label="Notes only" onPress={actions.addNotesPage} />
        </EmptyState>
      </Screen>
    );
  }

  const detail = selectedPage ? (
    <PageDetail
      key={selectedPage.id}
      page={selectedPage}
      pages={pages}
      actions={actions}
      onSelect={selectPage}
    />
  ) : (
    <EmptyState icon="trash-outline" title="This page has been deleted">
      <Button variant="primary" label="Show all pages" onPress={() => router.dismissTo(listHref)} />
    </EmptyState>
  );
  if (pageId && !isTablet) {
    return (
      <Screen
        title={selectedPage?.name ?? title}
        backHref={listHref}
        layout="fill"
        actions={
          selectedPage && (
            <>
              <IconButton
                icon="print-outline"
                label="Print page"
                onPress={() => actions.printPages(pageId)}
              />
              <IconButton
                icon="ellipsis-horizontal"
                label="Page menu"
                onPress={() => actions.showPageMenu(selectedPage)}
              />
            </>
          )
        }
      >
        {detail}
      </Screen>
    );
  }

  const list = (
    <>
      <PageList
        pages={pages}
        selectedPageId={isTablet ? selectedPage?.id : undefined}
        onSelect={openPage}
        onShowMenu={actions.showPageMenu}
      />
      <Button
        variant="primary"
        icon="add"
        label="Add pages"
        onPress={actions.showAddMenu}
        style={styles.addButton}
      />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={formatCount(pages.length, 'page')}
      backHref="/project"
      layout="fill"
      actions={
        <>
          <ChangeLogButton targetType={kind} />
          <IconButton
            icon="print-outline"
            label={`Print ${reportTitle.toLowerCase()}`}
            disabled={pages.length === 0}
            onPress={actions.printPages}
          />
        </>
      }
    >
      {isTablet ? <SplitView sidebar={list}>{detail}</SplitView> : list}
    </Screen>
  );
}

export function LogicPagesScreen() {
  return <DocumentPagesScreen kind="logic" />;
}

export function DistributionPlanScreen() {
  return <DocumentPagesScreen kind="plan" />;
}

const styles = StyleSheet.create({ addButton: { marginBottom: spacing.sm } });
